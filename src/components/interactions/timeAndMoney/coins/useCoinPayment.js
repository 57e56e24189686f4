import sum from 'lodash/sum';
import { useState } from 'react';
import { TOTAL_CLIPS } from '../../../../content/courses/timeAndMoney/money';
import { EFFECTS } from '../../../../content/sounds';
import { findMissingCoins, removeCoins } from '../../../../domain/coins';
import { useAudio } from '../../../../hooks/useAudio';

/**
 * Holds the coins that have left `question.scene.purse`; they are the response.
 * `missingCoins` completes them, and is null while one must be taken back.
 */
export function useCoinPayment({ question, onAnswer }) {
  const { answer, scene } = question;
  const { playEffect, speakClips } = useAudio();
  const [paidCoins, setPaidCoins] = useState([]);
  const missingCoins = findMissingCoins({
    answer,
    purse: scene.purse,
    paidCoins,
  });

  const payCoin = coin => {
    const coins = [...paidCoins, coin];
    setPaidCoins(coins);
    playEffect(EFFECTS.coin);
    speakClips(TOTAL_CLIPS[answer.rule === 'sum' ? sum(coins) : coin]);
  };

  const takeBackCoin = () => {
    const coins = paidCoins.slice(0, -1);
    setPaidCoins(coins);
    if (answer.rule === 'sum') {
      speakClips(TOTAL_CLIPS[sum(coins)]);
    }
  };

  const submitPayment = () => {
    onAnswer(paidCoins);
    // A short payment stays, to be topped up. Any other wrong one is handed back.
    if (missingCoins === null) {
      setPaidCoins([]);
    }
  };

  return {
    paidCoins,
    purseCoins: removeCoins(scene.purse, paidCoins),
    missingCoins,
    payCoin,
    takeBackCoin,
    submitPayment,
  };
}
