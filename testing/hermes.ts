import fc from 'fast-check';

// Hermes lacks these, so a use must fail here rather than on a phone.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.ListFormat;
delete Intl.Segmenter;
delete Intl.NumberFormat.prototype.formatToParts;
delete Intl.DateTimeFormat.prototype.formatToParts;
delete Array.prototype.toSorted;

fc.configureGlobal({ seed: 2027 });
