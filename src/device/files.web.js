// A browser chooses a download's folder itself, and makes a PDF from its print dialog.

export const shareFile = null;

// Long enough for a browser that first asks where to save.
const DOWNLOAD_GRACE_MS = 60000;

let printFrame;

export const clearCachedCopies = () => printFrame?.remove();

export const openPicked = ({ file, uri }) => ({
  size: file.size,
  bytes: async () => new Uint8Array(await file.arrayBuffer()),
  release: () => URL.revokeObjectURL(uri),
});

export async function saveFile({ name, type, bytes }) {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
  // A browser can refuse a download, and does not tell the page.
  return { saved: false, message: `Download started: ${name}. Check that your browser kept it.` };
}

// expo-print would print the app's own page.
export async function printDocument({ name, html }) {
  clearCachedCopies();
  printFrame = Object.assign(document.createElement("iframe"), {
    title: name,
    srcdoc: html,
    inert: true,
  });
  printFrame.style.cssText = "position:fixed;width:0;height:0;border:0";
  await new Promise((resolve) => {
    printFrame.onload = resolve;
    document.body.append(printFrame);
  });
  printFrame.contentWindow.print();
  return { saved: false, message: "In the print dialog, choose a printer or “Save as PDF”." };
}

export const sendPdf = printDocument;
