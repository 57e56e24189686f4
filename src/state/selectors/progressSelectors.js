import { createSelector } from '@reduxjs/toolkit';
import { sumStars } from '../../domain/scoring';
import { createProfileSelector } from './profileSelectors';

export const selectResults = createProfileSelector('results', {});
export const selectDailyScores = createProfileSelector('dailyScores', {});
export const selectWeakItems = createProfileSelector('weakItems', {});
export const selectLadders = createProfileSelector('ladders', {});

export const selectStarTotal = createSelector([selectResults], sumStars);
