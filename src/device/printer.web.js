/** How this device gets a page to a printer. */
export const printVerb = 'print';

const ID = 'printed';

const ONLY_ON_PAPER = `<style>
  #${ID} { display: none }
  @media print {
    html, body { height: auto !important; overflow: visible !important }
    body > :not(#${ID}) { display: none !important }
    #${ID} { display: block }
  }
</style>`;

/** A phone's browser reads the page while its print dialog is open, so the caller says when. */
export const clearPrinted = () => document.getElementById(ID)?.remove();

const putOnPaper = (html) => {
  clearPrinted();
  document.body.insertAdjacentHTML('beforeend', `<div id="${ID}">${ONLY_ON_PAPER}${html}</div>`);
};

export const printPage = () => window.print();

/** Prints a piece of HTML in place of the app. It stays, unseen, until `clearPrinted`. */
export const printHtml = async (title, html) => {
  putOnPaper(html);
  printPage();
};

/** Has the browser's own Print give `makeHtml()` in place of the app. Returns a function that stops. */
export const printInstead = (makeHtml) => {
  const prepare = () => putOnPaper(makeHtml());
  window.addEventListener('beforeprint', prepare);
  return () => {
    window.removeEventListener('beforeprint', prepare);
    clearPrinted();
  };
};
