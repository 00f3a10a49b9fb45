import { Text, View } from "react-native";

import { useAppearance } from "../../context/AppearanceContext.js";
import { RESULTS } from "../../rules/evidence/observations.js";
import { RESULT_NAMES } from "../../rules/evidence/statusText.js";
import { SquareButton } from "../Common/Buttons.js";
import { Icon } from "../Common/Icon.js";
import { memoControl } from "../Common/memoControl.js";
import { Tappable } from "../Common/Tappable.js";
import { BodyText, QuietText } from "../Common/Texts.js";
import { useIsNarrow } from "../Common/useIsNarrow.js";

const ResultButtons = memoControl(function ResultButtons({ name, chosen, onChoose }) {
  const { sheet } = useAppearance();
  const isStacked = useIsNarrow();
  return (
    <View
      role="radiogroup"
      aria-label={`Result for ${name}`}
      style={[sheet.results, isStacked && sheet.stackedResults]}
    >
      {RESULTS.map((result) => (
        <Tappable
          key={result}
          role="radio"
          aria-label={`${RESULT_NAMES[result]}: ${name}`}
          aria-checked={result === chosen}
          style={[sheet.resultButton, result === chosen && sheet.filled]}
          onPress={() => onChoose(result)}
        >
          <Text
            style={[
              sheet.tag,
              result === chosen ? sheet.onFillText : sheet.brandText,
              sheet.centredText,
            ]}
          >
            {RESULT_NAMES[result].replace(" ", "\n")}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}, "onChoose");

/**
 * Something to give a result. With `onToggle` its name is a tick box, or with `isOffer` a suggestion
 * to add. The row keeps its size whatever is chosen.
 */
export function SubjectRow({ name, detail, tick, isOffer, onToggle, onResult, onEdit }) {
  const { sheet } = useAppearance();
  const isStacked = useIsNarrow();
  const Name = onToggle ? Tappable : View;
  const asControl = isOffer
    ? { "aria-label": `Add ${name}` }
    : { role: "checkbox", "aria-checked": Boolean(tick) };
  return (
    <View
      testID="subject"
      style={[
        sheet.subjectRow,
        isStacked && sheet.stackedSubjectRow,
        isOffer && sheet.offeredRow,
        onToggle && tick && sheet.chosen,
      ]}
    >
      <Name style={sheet.subjectName} {...(onToggle && { ...asControl, onPress: onToggle })}>
        {onToggle && (
          <View
            style={[
              sheet.tickBox,
              sheet.smallTickBox,
              tick && sheet.filled,
              isOffer && sheet.offerMark,
            ]}
          >
            {tick && <Icon name="check" tone="onFill" size={14} />}
            {isOffer && <Icon name="plus" size={18} />}
          </View>
        )}
        <View style={sheet.grow}>
          <BodyText kind="label">{name}</BodyText>
          <QuietText kind="fine">{detail}</QuietText>
        </View>
      </Name>
      {onEdit && (
        <SquareButton bare label={`Rename ${name}`} icon="edit-2" tone="quiet" onPress={onEdit} />
      )}
      {isOffer && <View style={sheet.noAction} />}
      <ResultButtons name={name} chosen={tick?.result} onChoose={onResult} />
    </View>
  );
}
