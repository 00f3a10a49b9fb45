import { QuietText, SectionHeading } from "./Texts.js";

/**
 * Page's `list` from sections, each `{ title, note, items, render }`.
 * A section without items is left out, unless it has an `empty` line to show.
 */
export function sectionList(sections) {
  const data = sections.flatMap(({ title, note, items, render, empty }, section) => {
    if (items.length === 0 && !empty) return [];
    const line = items.length === 0 ? empty : note;
    return [
      title && { key: `${section}`, render: () => <SectionHeading>{title}</SectionHeading> },
      line && { key: `${section}.note`, render: () => <QuietText>{line}</QuietText> },
      ...items.map((item) => ({ key: `${section}:${item.key ?? item.id}`, render, item })),
    ].filter(Boolean);
  });
  return { data, renderItem: ({ item: row }) => row.render(row.item) };
}
