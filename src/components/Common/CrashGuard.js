import { reloadAppAsync } from "expo";
import { ErrorBoundary } from "react-error-boundary";

import { Button } from "./Buttons.js";
import { Page } from "./Page.js";
import { EmptyState } from "./Surfaces.js";
import { QuietText } from "./Texts.js";

export function TroublePage({ title, text, error, children }) {
  return (
    <Page
      title="Breaker Mapper"
      onBack={null}
      footer={
        <>
          {children}
          <Button
            label="Restart the app"
            kind={children ? "plain" : "main"}
            onPress={() => reloadAppAsync()}
          />
        </>
      }
    >
      <EmptyState icon="alert-triangle" title={title} text={text} />
      <QuietText selectable>{`Details: ${error.message}`}</QuietText>
    </Page>
  );
}

/** A crash in the children shows a way back, not a blank page. */
export function CrashGuard({ navigation, children }) {
  const fallback = ({ error }) => (
    <TroublePage
      title="This screen stopped working"
      text="Everything that you saved is still there."
      error={error}
    >
      {navigation?.canGoBack() && (
        <Button label="Go back" kind="main" onPress={() => navigation.goBack()} />
      )}
    </TroublePage>
  );
  return <ErrorBoundary fallbackRender={fallback}>{children}</ErrorBoundary>;
}
