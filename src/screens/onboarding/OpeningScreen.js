import { Page } from "../../components/Common/Page.js";
import { Notice } from "../../components/Common/Surfaces.js";

/** What a browser shows until the records are read, which after an upgrade can take a while. Phones keep their splash. */
export function OpeningScreen() {
  return (
    <Page
      title="Opening"
      subtitle="Everything stays on this device"
      onBack={null}
      list={{ data: [] }}
    >
      <Notice icon="loader">Reading your records…</Notice>
    </Page>
  );
}
