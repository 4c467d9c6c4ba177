import useAttempt from './useAttempt';
import { useWatch } from './useWatch';

/** `field(name)` gives a control its `value` and `onChange`; `failure` is the last change's. */
const useSettingsForm = (settings) => {
  const values = useWatch(settings);
  const { run, failure } = useAttempt();

  const field = (name) => ({
    value: values[name],
    onChange: (value) => run(() => settings.update({ [name]: value })),
  });

  return { field, failure };
};

export default useSettingsForm;
