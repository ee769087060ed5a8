// A Notifier has one method, `notify({ title, body })`, which resolves once the message is handed
// over. The app has no push vendor, so the local one delivers nothing.
export const localNotifier = {
  async notify() {}
}
