export function getButton(scope, name) {
  return scope.getByRole('button', {name, exact: true});
}

export function getField(scope, name) {
  return scope.getByRole('textbox', {name, exact: true});
}
