/** How a search for one fixture's breaker changes the walkdown's draft. */
export const findChanges = {
  powerConfirmed: ({ find }, hasPower) => void (find.hasPower = hasPower),
  roundAgreed(draft, { key, isGroup, fixtureIds }) {
    draft.warnedIds.push(...fixtureIds);
    draft.find.agreedFor = key;
    draft.find.groupsAgreed ||= isGroup;
  },
  roundAnswered(draft, answer) {
    draft.find.rounds.push(answer);
    draft.find.agreedFor = null;
    draft.droppedSomething = false;
  },
  answerTakenBack({ find }) {
    find.rounds.pop();
    Object.assign(find, { agreedFor: null, repeatOffered: false });
  },
  breakersLeftOut: ({ find }, breakers) => void find.leftOut.push(...breakers),
  paceChosen: ({ find }, oneAtATime) => void (find.oneAtATime = oneAtATime),
  repeatDeclined: ({ find }) => void (find.repeatOffered = true),
  searchRepeated: ({ find }) =>
    void Object.assign(find, { rounds: [], leftOut: [], repeatOffered: false }),
};
