import { lightFormat } from 'date-fns/lightFormat';
import { useEffect, useRef } from 'react';

const MODES = {
  date: { title: 'Pick a date', label: 'Date' },
  time: { title: 'Pick a time', label: 'Time' },
};

const partsOf = (moment) => ({
  date: lightFormat(moment, 'yyyy-MM-dd'),
  time: lightFormat(moment, 'HH:mm'),
});

// A system's picker lies outside the app, which sees neither its taps nor its keys.
const keepFromApp = (event) => event.stopPropagation();

/** The browser's own date or time field. Whichever of the two is not picked stays as it was. */
const DateTimePicker = ({ mode, value, onPick, onCancel }) => {
  const dialog = useRef(null);
  useEffect(() => dialog.current.showModal(), []);

  const pick = (event) => {
    event.preventDefault();
    const { date, time } = { ...partsOf(value), [mode]: new FormData(event.target).get(mode) };
    onPick(new Date(`${date}T${time}`));
  };

  return (
    <dialog
      ref={dialog}
      aria-label={MODES[mode].title}
      onCancel={() => onCancel()}
      onClick={keepFromApp}
      onKeyDown={keepFromApp}
    >
      <form onSubmit={pick}>
        <label>
          {MODES[mode].label}
          <input required name={mode} type={mode} defaultValue={partsOf(value)[mode]} />
        </label>
        <footer>
          <button type="button" onClick={() => onCancel()}>
            Cancel
          </button>
          <button>OK</button>
        </footer>
      </form>
    </dialog>
  );
};

export default DateTimePicker;
