import { View } from "react-native";

import { Button, SquareButton } from "../../components/Common/Buttons.js";
import { useAppearance } from "../../context/AppearanceContext.js";
import { useDatabase } from "../../context/DatabaseContext.js";
import { saveFile, shareFile } from "../../device/files";
import { saveSetting } from "../../services/settings.js";

/**
 * Saves a file, or on a phone shares it. `make(send, time, values)` builds it and returns what `send`
 * gives. The time of a save is stored in the setting `stamp`. `children` are further buttons.
 */
export function SendButtons({ task, what, make, stamp, disabled, children, ...button }) {
  const { sheet } = useAppearance();
  const db = useDatabase();

  const through = (send) => () =>
    task.run(`Preparing the ${what}…`, async (values) => {
      const time = Date.now();
      const outcome = await make(send, time, values);
      // The file is out by now, and a full disk here must not be reported as if it were not.
      if (outcome && stamp && send === saveFile) await saveSetting(db, stamp, time).catch(() => {});
      return outcome;
    });

  return (
    <View style={sheet.inline}>
      <View style={sheet.grow}>
        <Button {...button} disabled={disabled} onPress={through(saveFile)} />
      </View>
      {children}
      {shareFile && (
        <SquareButton
          label={`Share the ${what}`}
          icon="share-2"
          exclusive
          disabled={disabled}
          onPress={through(shareFile)}
        />
      )}
    </View>
  );
}
