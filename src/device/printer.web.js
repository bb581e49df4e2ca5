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

/** Prints a piece of HTML in place of the app. It stays, unseen, until `clearPrinted`. */
export const printHtml = async (title, html) => {
  clearPrinted();
  document.body.insertAdjacentHTML('beforeend', `<div id="${ID}">${ONLY_ON_PAPER}${html}</div>`);
  window.print();
};
