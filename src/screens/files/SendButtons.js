import { View } from "react-native";

import { Button, SquareButton } from "../../components/Common/Buttons.js";
import { useDatabase } from "../../context/DatabaseContext.js";
import { useAppearance } from "../../context/AppearanceContext.js";
import { saveFile, shareFile } from "../../device/files";
import { saveSetting } from "../../services/settings.js";

/**
 * Saves a file, or on a phone shares it. `make(send, time, values)` builds it and returns what `send`
 * gives. Once it is known to be saved, the time is stored in the setting `stamp`.
 *
 * These are not in a dialog, since iOS cannot show a picker while one is closing.
 */
export function SendButtons({ task, what, make, stamp, disabled, ...button }) {
  const { sheet } = useAppearance();
  const db = useDatabase();

  const through = (send) => () =>
    task.run(`Preparing the ${what}…`, async (values) => {
      const time = Date.now();
      const outcome = await make(send, time, values);
      if (outcome?.saved && stamp) await saveSetting(db, stamp, time);
      return outcome;
    });

  return (
    <View style={sheet.inline}>
      <View style={sheet.grow}>
        <Button {...button} disabled={disabled} onPress={through(saveFile)} />
      </View>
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
