export function joinClasses(...classNames: (string | false | undefined)[]): string {
  return classNames.filter(Boolean).join(' ');
}
