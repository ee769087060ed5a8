export const serverNow = () => Date.now()
