import { exampleFile } from "../../formats/worksheetExport.js";
import { SendButtons } from "./SendButtons.js";

export function ExampleButton({ task }) {
  return (
    <SendButtons
      task={task}
      label="Save an example"
      icon="file-plus"
      what="example"
      make={(send, time) => send(exampleFile(time))}
    />
  );
}
