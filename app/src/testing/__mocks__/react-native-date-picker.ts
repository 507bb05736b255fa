// A test picks with fireEvent(screen.UNSAFE_getByType(DatePicker), 'confirm', date).
export default 'DatePicker';
