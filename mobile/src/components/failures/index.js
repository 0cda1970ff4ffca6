import { BarePage, Screen } from '../layout';
import { ErrorBoundary } from './ErrorBoundary';
import { Failure } from './Failure';

const FailedScreen = (props) => (
  <Screen title="Sorry">
    <Failure {...props} />
  </Screen>
);

const FailedApp = (props) => (
  <BarePage>
    <Failure {...props} />
  </BarePage>
);

/** A navigator's `screenLayout`. Back and the tabs outlive a screen that fails. */
export const guardedScreen = ({ children }) => (
  <ErrorBoundary Fallback={FailedScreen}>{children}</ErrorBoundary>
);

/** For what fails outside any screen. */
export const AppGuard = ({ children }) => (
  <ErrorBoundary Fallback={FailedApp}>{children}</ErrorBoundary>
);
