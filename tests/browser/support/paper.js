export const DAY = new Date(2027, 0, 6, 12).getTime();

export const show = (page, write, house, options) =>
  page.setContent(write(house, DAY, options).html);

/** Prints the page to PDF, and resolves to each sheet's size in points. */
export async function printedPages(page) {
  const pdf = (await page.pdf({ preferCSSPageSize: true })).toString("latin1");
  return [...pdf.matchAll(/\/MediaBox \[0 0 (\d+ \d+)\]/g)].map(([, size]) => size);
}

export const LETTER = "612 792";

/** The smallest type inside `part`, in points. Nothing on paper is scaled, and this checks that too. */
export const smallestType = (part) =>
  part.evaluate((root) => {
    const sizes = [root, ...root.querySelectorAll("*")].map((element) => {
      const { fontSize, transform, zoom } = getComputedStyle(element);
      if (transform !== "none" || zoom !== "1") return 0;
      const hasText = [...element.childNodes].some((node) => node.data?.trim());
      return hasText ? parseFloat(fontSize) * 0.75 : Infinity;
    });
    return sizes.reduce((least, size) => Math.min(least, size));
  });

/** Where each of `texts` starts from the left, within the first text node of `part` that has it. */
export const leftEdges = (part, texts) =>
  part.evaluate((root, wanted) => {
    const nodes = [];
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) nodes.push(walker.currentNode);
    return wanted.map((text) => {
      const node = nodes.find(({ data }) => data.includes(text));
      const range = document.createRange();
      range.setStart(node, node.data.indexOf(text));
      range.setEnd(node, node.data.indexOf(text) + text.length);
      return range.getBoundingClientRect().left;
    });
  }, texts);
