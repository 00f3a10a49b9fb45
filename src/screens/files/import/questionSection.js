import { Button, ButtonRow } from "../../../components/Common/Buttons.js";
import { TickRow } from "../../../components/Common/Rows.js";
import { Card } from "../../../components/Common/Surfaces.js";
import { BodyText, QuietText } from "../../../components/Common/Texts.js";
import { IS_NEW, LEAVE_OUT, noneIsNew } from "../../../formats/worksheet/matching.js";
import { candidateTexts, questionSubject } from "../../../formats/worksheet/planText.js";

function QuestionCard({ question, onAnswer }) {
  const { number, candidates, answer } = question;
  const option = (value, title, detail) => (
    <TickRow
      key={value}
      role="radio"
      title={title}
      detail={detail}
      ticked={answer === value}
      onPress={() => onAnswer(value)}
    />
  );
  const subject = `Row ${number}: ${questionSubject(question)}`;
  return (
    <Card role="radiogroup" aria-label={subject}>
      <BodyText kind="strong">{subject}</BodyText>
      <QuietText>
        {candidates.length > 0
          ? "Is it a saved fixture that was renamed or moved?"
          : "The record does not have it. You may have changed or deleted it since this file was made."}
      </QuietText>
      {candidateTexts(candidates).map((text, at) => option(candidates[at].id, "The same as", text))}
      {option(IS_NEW, "Add it as new")}
      {option(LEAVE_OUT, "Leave it out")}
    </Card>
  );
}

/** The preview's questions. `answer` takes `[key, answer]` pairs. */
export function questionSection({ questions }, answer) {
  const all = (
    <ButtonRow>
      <Button label="None is new" onPress={() => answer(noneIsNew(questions))} />
      <Button
        label="All are new"
        onPress={() => answer(questions.map(({ key }) => [key, IS_NEW]))}
      />
    </ButtonRow>
  );
  return {
    title: "Questions",
    note: "A row is left out until you answer, so that nothing is added twice.",
    items: questions.length > 1 ? [{ key: "all" }, ...questions] : questions,
    render: (question) =>
      question.key === "all" ? (
        all
      ) : (
        <QuestionCard question={question} onAnswer={(value) => answer([[question.key, value]])} />
      ),
  };
}
