// Fields that only members use are imported by name, which keeps them out of a visitor's first script.
export { ChoiceField } from './ChoiceField';
export { CountrySelect } from './CountrySelect';
export { FieldFrame, Form, SubmitButton, useField } from './Form';
export { FormSheet, FormSheetButton } from './FormSheet';
export { Input, SearchBox } from './Input';

export { PasswordField, TextField } from './TextField';
