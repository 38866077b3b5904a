// A transaction's `importId` names the statement rows that it stands for, each as `<account id>/<row id>`, separated
// by spaces. A transfer can stand for a row of each of its accounts.

export function buildImportLink(accountId: string, rowId: string): string {
  return `${accountId}/${rowId}`;
}

export function listImportLinks(importId: string | undefined): string[] {
  return importId ? importId.split(' ') : [];
}

export function listAccountLinks(importId: string | undefined, accountId: string): string[] {
  return listImportLinks(importId).filter((link) => link.startsWith(buildImportLink(accountId, '')));
}

export function addImportLink(importId: string | undefined, link: string): string {
  return [...listImportLinks(importId), link].join(' ');
}
