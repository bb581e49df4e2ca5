import { emit, eventSource } from '../nativeEvents';
import { phone } from '../phone';

/** `phone.dateDialog` holds the open dialog's props, with `confirm(instant)` and `cancel()`. */
export default {
  ...eventSource,
  openPicker: (props) => {
    const closeWith = (event, details) => {
      phone.dateDialog = undefined;
      emit(event, { id: props.id, ...details });
    };
    phone.dateDialog = {
      ...props,
      confirm: (instant) => closeWith('onConfirm', { date: instant.toISOString() }),
      cancel: () => closeWith('onCancel'),
    };
  },
  closePicker: () => {
    phone.dateDialog = undefined;
  },
};
