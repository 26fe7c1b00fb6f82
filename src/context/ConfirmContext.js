import { createContext, useCallback, useContext, useState } from 'react';
import { Keyboard } from 'react-native';
import ConfirmDialog from '../components/ConfirmDialog.js';

const ConfirmContext = createContext(null);

/** Gives `confirm({ title, text, yes, no })`, which gives whether the parent agreed. */
export const useConfirm = () => useContext(ConfirmContext);

export const ConfirmProvider = ({ children }) => {
  const [asked, setAsked] = useState(null);

  const confirm = useCallback((question) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setAsked({ question, resolve }));
  }, []);

  const handleAnswer = (agrees) => {
    setAsked(null);
    asked.resolve(agrees);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && <ConfirmDialog {...asked.question} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
};
