import { createSlice } from '@reduxjs/toolkit'
import { useDispatch, useSelector } from 'react-redux'

import { codeForgotten } from './sliceTools'

const slice = createSlice({
  name: 'terms',
  initialState: { isAccepted: false },
  reducers: { accepted: () => ({ isAccepted: true }) },
  // Only those who send a photo or a note are asked to accept, so it shows that they have.
  extraReducers: builder => builder.addCase(codeForgotten, () => ({ isAccepted: false }))
})

export const termsPart = {
  slice,
  fromStored: ({ isAccepted }) => ({ isAccepted: isAccepted === true })
}

export function useTerms() {
  const dispatch = useDispatch()
  const isAccepted = useSelector(state => state.terms.isAccepted)
  return { isAccepted, accept: () => dispatch(slice.actions.accepted()) }
}
