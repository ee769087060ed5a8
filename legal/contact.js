// Whom to write to, as the end of a Danish sentence. Only a debug build can lack the contact.
export const contactOf = operator => operator.contact || 'dem, der driver Ulvekort'
