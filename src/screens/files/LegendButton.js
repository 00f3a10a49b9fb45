import { Button, Chip } from "../../components/Common/Buttons.js";
import { useDialogs } from "../../components/Common/useDialogs.js";
import { useHouse } from "../../context/HouseContext.js";
import { printDocument } from "../../device/files";
import { legendDocument } from "../../formats/paper/legend.js";

const printLegend = async (house, options) =>
  printDocument(legendDocument(house, Date.now(), options));

/** Prints every panel's legend, on a TaskPage. */
export function LegendButton({ task, house, label }) {
  const print = () => task.run("Preparing the legend…", () => printLegend(house));
  return <Button label={label} icon="printer" onPress={print} />;
}

/** Prints one panel's legend, on any page. */
export function PanelLegendChip({ panel }) {
  const house = useHouse();
  const { ask } = useDialogs();
  const print = () =>
    printLegend(house, { panels: [panel] }).catch(({ message }) =>
      ask({ title: "Not printed", message, cancel: "OK" }),
    );
  return <Chip label="Print" aria-label="Print the legend" icon="printer" onPress={print} />;
}
