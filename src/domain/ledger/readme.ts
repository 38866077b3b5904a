/** Written into a new ledger, so that a person or their own agent can use the files without the app. */
export const LEDGER_README = `# Counterfoil ledger

This repository holds money records as plain JSON, one record in each file. Keep it private.

| Path | Required fields |
| --- | --- |
| ledger.json | formatVersion (1), homeCurrency |
| transactions/YYYY/MM/ID.json | See below |
| accounts/ID.json | id, name, type (cash, bank, card or savings), currency, openingBalance, archived |
| categories/ID.json | id, name, color |
| budgets/ID.json | id, categoryId, monthlyLimit, startMonth (YYYY-MM) |
| bills/ID.json | id, payee, amount, currency, dueDate, repeat (none, weekly, monthly or yearly), remindDaysBefore (0 to 14) |
| receipts/ID.jpg | The image that a transaction's receiptPath names |

## Adding a transaction

Make a new UUID, take accountId from a file in accounts/, save the file under the year and month of its date, then
commit and push. The app shows it after its next sync.

\`\`\`json
{
  "id": "0b9d6c1e-52f4-4c7a-8e33-7a1f0d9b4c26",
  "date": "2027-01-19",
  "payee": "Corner Shop",
  "amount": "-40.00",
  "currency": "GBP",
  "accountId": "c4e8a7f2-1d3b-4f60-9a55-2b6e8d0c7f14",
  "homeAmount": null,
  "source": "manual",
  "createdAt": "2027-01-19T10:00:00.000Z",
  "updatedAt": "2027-01-19T10:00:00.000Z"
}
\`\`\`

- An amount is a decimal string with a point and no grouping. Money that goes out is negative.
- A currency is an ISO 4217 code. Leave homeAmount null, and the app converts it.
- Optional: categoryId, note, tags (a list of strings), and splits (a list of categoryId, amount and note, whose
  amounts add up to the amount).
- A refund has "kind": "refund" and a positive amount.
- A transfer has "kind": "transfer", a negative amount, and "transfer": {"accountId": ..., "amount": ...} with what
  the other account received.

The app keeps fields and files that it does not know. It skips a file that it cannot read, never overwrites it, and
lists it with the cause under Settings, Sync issues.
`;
