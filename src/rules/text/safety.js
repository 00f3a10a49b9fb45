export const SAFETY_SCOPE = [
  {
    title: "It only keeps a record",
    text: "This app documents what you saw. It does not diagnose faults, and it does not prove that anything is de-energized.",
  },
  {
    title: "Touch only breaker handles",
    text: "Never open the panel cover, and never touch wires or other conductors.",
  },
  {
    title: "Leave electrical work to a professional",
    text: "Use a qualified electrician for any repair or change, and whenever something seems wrong.",
  },
];

export const SAFETY_LINE =
  "Documentation only. This does not prove that anything is de-energized. Never open the panel cover or touch conductors; use a qualified electrician.";
