export const CSV_SAMPLE = `Everyday account
Date,Payee,Type,Amount,Fee,Balance
05/02/2027,"Salt, Rye",Debit,12.00,0.40,87.60
19/02/2027,Harbour Works,Credit,"1,500.00",,"1,587.60"
`;

export const OFX_SAMPLE = `OFXHEADER:100

<OFX><BANKMSGSRSV1><STMTTRNRS><STMTRS><CURDEF>GBP
<BANKACCTFROM><ACCTID>4410023</BANKACCTFROM><BANKTRANLIST>
<STMTTRN><TRNTYPE>DEBIT<DTPOSTED>20270205233000[-5:EST]<TRNAMT>-12.40<NAME>Salt &amp; Rye<MEMO>Lunch
<ORIGCURRENCY><CURSYM>EUR</ORIGCURRENCY></STMTTRN>
<STMTTRN><DTPOSTED>20270219</DTPOSTED><TRNAMT>1500.00</TRNAMT><NAME><![CDATA[Harbour Works]]></NAME></STMTTRN>
</BANKTRANLIST><LEDGERBAL><BALAMT>1587.60<DTASOF>20270220</LEDGERBAL></STMTRS></STMTTRNRS></BANKMSGSRSV1></OFX>
`;

export const QIF_SAMPLE = `!Account
NEveryday
DJoint account
^
!Type:Bank
D2/ 5'27
T-12.40
PSalt & Rye
SFood
$-10.00
SGifts
ECard
$-2.40
^
D2/19'27
T1,500.00
PHarbour Works
L[Savings]
^
`;

export const CAMT_SAMPLE = `<?xml version="1.0"?>
<Document><BkToCstmrStmt><Stmt><Acct><Id><Othr><Id>4410023</Id></Othr></Id></Acct>
<Bal><Tp><CdOrPrtry><Cd>CLBD</Cd></CdOrPrtry></Tp><Amt Ccy="GBP">1587.60</Amt><CdtDbtInd>CRDT</CdtDbtInd>
<Dt><Dt>2027-02-20</Dt></Dt></Bal>
<Ntry><Amt Ccy="GBP">12.40</Amt><CdtDbtInd>DBIT</CdtDbtInd><Sts>BOOK</Sts><BookgDt><Dt>2027-02-05</Dt></BookgDt>
<NtryDtls><TxDtls><RltdPties><Dbtr><Nm>Me</Nm></Dbtr><Cdtr><Nm>Salt &amp; Rye</Nm></Cdtr></RltdPties>
<RmtInf><Ustrd>Lunch</Ustrd></RmtInf></TxDtls></NtryDtls></Ntry>
<Ntry><Amt Ccy="GBP">1500.00</Amt><CdtDbtInd>CRDT</CdtDbtInd><BookgDt><DtTm>2027-02-19T23:30:00Z</DtTm></BookgDt>
<NtryDtls><TxDtls><RltdPties><Dbtr><Pty><Nm>Harbour Works</Nm></Pty></Dbtr></RltdPties></TxDtls></NtryDtls></Ntry>
</Stmt></BkToCstmrStmt></Document>
`;
