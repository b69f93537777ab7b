/** Node has these and Hermes does not, so code that leans on them would pass a test and crash on a phone. */
exports.removeWhatHermesLacks = () => {
  for (const part of ['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames']) {
    delete Intl[part];
  }
  delete Intl.NumberFormat.prototype.formatToParts;
};
