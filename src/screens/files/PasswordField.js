import { TextField } from "../../components/Forms/Fields.js";

export function PasswordField(field) {
  return <TextField secureTextEntry autoCapitalize="none" autoCorrect={false} {...field} />;
}
