import { addListener } from '@reduxjs/toolkit';
import type { AppDispatch, RootState, StoreDependencies } from './types';

/** dispatch(addAppListener({ actionCreator, effect })) returns the unsubscribe function. */
export const addAppListener = addListener.withTypes<
  RootState,
  AppDispatch,
  StoreDependencies
>();
