import { useState } from 'react';
import useAccount from './useAccount';

/** The user's drafts: `get`, `save`, `discard` and `submit`. A screen keeps the one it began with. */
const useDraftStore = () => useState(useAccount())[0].drafts;

export default useDraftStore;
