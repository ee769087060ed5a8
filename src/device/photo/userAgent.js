// exifr reads this as it loads, and React Native's navigator has none.
globalThis.navigator.userAgent ??= ''
