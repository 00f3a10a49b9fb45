/** Input that the rules refuse. `fields` maps each field's name to what the user should do. */
export class InputError extends Error {
  constructor(fields) {
    super(Object.values(fields).join(" "));
    this.name = "InputError";
    this.fields = fields;
  }
}
