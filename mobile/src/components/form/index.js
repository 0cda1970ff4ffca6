export { CountrySelect } from './CountrySelect';
export { FieldFrame, Form, SubmitButton, useField } from './Form';
export { Input, SearchBox } from './Input';
export { PasswordField, TextField } from './TextField';
