/** Sets the browser's text size in px, where 16 is normal. It must come before the app loads. */
export async function setTextSize(page, standard) {
  const browser = await page.context().newCDPSession(page);
  await browser.send("Page.setFontSizes", { fontSizes: { standard } });
}
