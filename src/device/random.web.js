export const randomBytes = count => crypto.getRandomValues(new Uint8Array(count))

export const toBase64 = bytes => btoa(String.fromCharCode(...bytes))
