import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { showToast } from '../store/view.js';
import { explain } from '../utils/explain.js';

/** An action with its `busy` state and last `error`. A tap while it runs does nothing. */
export const useAction = (action) => {
  const isRunning = useRef(false);
  const [state, setState] = useState({ busy: false, error: null });

  const run = async (...args) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ busy: true, error: null });
    try {
      await action(...args);
      setState({ busy: false, error: null });
    } catch (error) {
      setState({ busy: false, error });
    }
    isRunning.current = false;
  };

  return { ...state, run, clearError: () => setState((last) => ({ ...last, error: null })) };
};

/** Gives `attempt(action)`, for an action with no form of its own to show a failure in. */
export const useAttempt = () => {
  const dispatch = useDispatch();
  return (action) => action().catch((error) => dispatch(showToast({ text: explain(error) })));
};
