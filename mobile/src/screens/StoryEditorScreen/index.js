import { saveStory, storyToEdit } from '../../api/curation';
import {
  ChoiceField,
  Form,
  SubmitButton,
  TextField,
} from '../../components/form';
import { DraftNotice } from '../../components/form/DraftNotice';
import { PhotosField } from '../../components/form/PhotosField';
import { EditorScreen, Screen } from '../../components/layout';
import { StoryForm } from '../../generated/forms';
import { useEditorForm } from '../../hooks/useEditorForm';
import { MemberField } from './components/MemberField';
import { VideoField } from './components/VideoField';

function StoryEditor({ story = {} }) {
  const form = useEditorForm(`story ${story.id}`, {
    rules: StoryForm,
    sendsChangesOnly: Boolean(story.id),
    defaults: { ...story, isPublished: Boolean(story.publishedAt) },
    submit: (fields, intent) => saveStory(story.id, fields, intent),
    done: 'Story saved',
    onDone: () => form.leave(),
  });
  return (
    <Screen title="Story" closes>
      <Form form={form}>
        <DraftNotice form={form} />
        <MemberField initial={story.member} />
        <TextField name="title" />
        <TextField name="body" multiline />
        <PhotosField hasCover />
        <VideoField />
        <ChoiceField
          name="isPublished"
          label="Visibility"
          values={[false, true]}
          nameOf={(isPublished) => (isPublished ? 'Published' : 'Draft')}
        />
        <SubmitButton label="Save story" />
      </Form>
    </Screen>
  );
}

export const StoryEditorScreen = ({ route }) => (
  <EditorScreen
    title="Story"
    source={route.params?.id && storyToEdit(route.params.id)}
  >
    {(story) => <StoryEditor story={story} />}
  </EditorScreen>
);
