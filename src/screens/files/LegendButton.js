import { sendPdf } from "../../device/files";
import { legendDocument } from "../../formats/legend.js";
import { SendButtons } from "./SendButtons.js";

export function LegendButton({ house, ...button }) {
  return (
    <SendButtons
      icon="printer"
      what="legend"
      stamp="lastExportAt"
      make={(send, time) => sendPdf(legendDocument(house, time), send)}
      {...button}
    />
  );
}
