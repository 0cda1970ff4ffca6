import { useState } from 'react';
import { Screen } from '../../components/layout';
import { Button, Heading } from '../../components/ui';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { CheckList } from './components/CheckList';
import { ChooseList } from './components/ChooseList';
import { Report } from './components/Report';

const FRAME = { title: 'Import applicants', closes: true };

export function ImportScreen({ navigation }) {
  const [text, setText] = useState('');
  const [list, setList] = useState();
  const [outcome, setOutcome] = useState();
  useLeaveGuard(Boolean(text || list) && !outcome);

  if (outcome) {
    const footer = (
      <Button
        label="See the waitlist"
        onPress={() => navigation.popTo('Queue', { stage: 'waiting' })}
      />
    );
    return (
      <Screen {...FRAME} footer={footer}>
        <Heading>Imported</Heading>
        <Report report={outcome} isDone />
      </Screen>
    );
  }
  return list ? (
    <CheckList
      frame={FRAME}
      list={list}
      onDone={setOutcome}
      onDiscard={() => setList(null)}
    />
  ) : (
    <Screen {...FRAME}>
      <ChooseList text={text} onType={setText} onRead={setList} />
    </Screen>
  );
}
