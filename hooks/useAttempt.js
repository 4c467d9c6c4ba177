import { useState } from 'react';
import { causeOf, ignore } from '../notes/failures';

/** Runs a task that the user asked for: `isBusy` meanwhile, then `onDone` or a `failure` to show. */
const useAttempt = (onDone = ignore) => {
  const [state, setState] = useState({});

  const run = async (task) => {
    setState({ isBusy: true });
    try {
      await task();
      setState({});
      onDone();
    } catch (error) {
      setState({ failure: causeOf(error) });
    }
  };

  return { ...state, run };
};

export default useAttempt;
