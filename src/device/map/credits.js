// No control may cover this many dp at the map's foot. Google's logo is there, and in the browser
// the scale bar and the data's credit.
export const CREDITS_HEIGHT = 32
