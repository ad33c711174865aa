/**
 * Further layouts, invented after what banks are known to export. Each holds the same story: Marta
 * sends R$ 66,67 on 2 December 2026, João R$ 1.250,00 on the 3rd, and R$ 40,00 goes out to Davi.
 */
export const LAYOUTS = {
  'money in and out in two columns, and two dates': `EXTRATO DE CONTA CORRENTE
Agência: 1 / Conta: 10001
Extrato de 01/12/2026 a 10/12/2026

Data Lançamento,Data Contábil,Título,Descrição,Entrada(R$),Saída(R$),Saldo do Dia(R$)
02/12/2026,04/12/2026,Pix recebido de Marta Quintela,Pix recebido de Marta Quintela,66.67,0.00,66.67
03/12/2026,04/12/2026,Pix recebido de JOÃO VALADARES,presente da Bruna,1250.00,0.00,1316.67
04/12/2026,04/12/2026,Pix enviado para Davi Torres,TRANSF ENVIADA PIX,0.00,40.00,1276.67`,
  'compact dates, and a column of C and D': `"Conta";"Data_Mov";"Nr_Doc";"Historico";"Valor";"Deb_Cred"
"0001000100001";"20261202";"020914";"CRED PIX MARTA QUINTELA";"66.67";"C"
"0001000100001";"20261202";"000000";"SALDO DIA";"66.67";"C"
"0001000100001";"20261203";"031840";"CRED TEV JOAO VALADARES";"1250.00";"C"
"0001000100001";"20261204";"041000";"PIX DAVI TORRES";"40.00";"D"`,
  'C and D after the amount': `DATA;DOCUMENTO;HISTÓRICO;INFORMAÇÕES COMPLEMENTARES;VALOR
01/12/2026;;SALDO ANTERIOR;;10,00C
02/12/2026;Pix;PIX RECEB.OUTRA IF;Recebimento Pix MARTA QUINTELA ***.111.222-**;66,67C
03/12/2026;Pix;CRED.TRANSF.CONTAS INTERCREDIS;REM.: JOAO VALADARES NETO;1.250,00 C
04/12/2026;Pix;PIX OUTRA IF;Davi Torres;40,00D`,
  'the name on the next row, and a date only once a day': `Data;Histórico;Docto.;Crédito (R$);Débito (R$);Saldo (R$);
01/12/26;SALDO ANTERIOR;;;;"0,00";
02/12/26; Transfe Pix;0914001;"66,67";;;
;Rem: Marta Quintela de Alb 02/12;;;;;
03/12/26; Transfe Pix;1000003;;"-40,00";;
;Des: Davi Torres 03/12;;;;;
; Transfe Pix;1840002;"1.250,00";;"1.276,67";
;Remet.João Valadares Neto;;;;;
;Total;;"1.316,67";"-40,00";"1.276,67"
Lançamentos Futuros
Data;Histórico;Docto.;Crédito (R$);Débito (R$);
20/12/26;Transfe Pix;1;"66,67";;`,
  'both parties, a fee and a status': `Movimentação,Tipo,Valor,Saldo antes,Saldo depois,Tarifa,Data,Situação,Destino,Destino Instituição,Origem,Origem Documento,Origem Instituição
Crédito,Pix,"66,67","R$ 0,00","R$ 66,67",Grátis,02/12/2026 09:14,Recebida,Lia Prado,STONE IP S.A.,Marta Quintela,***.111.222-**,BCO DO BRASIL
Crédito,Pix,"66,67","R$ 66,67","R$ 66,67",Grátis,02/12/2026 10:14,Cancelada,Lia Prado,STONE IP S.A.,Bruna Lins,***.111.222-**,ITAÚ
Crédito,TED,"1.250,00","R$ 66,67","R$ 1.316,67",Grátis,03/12/2026 18:40,Recebida,Lia Prado,STONE IP S.A.,João Valadares,***.333.444-**,NU PAGAMENTOS
Débito,Pix,"40,00","R$ 1.316,67","R$ 1.276,67",Grátis,04/12/2026 10:00,Enviada,Davi Torres,PICPAY,Lia Prado,***.555.666-**,STONE IP S.A.`,
  'a summary table, and the id first': `Data inicial;Data final;Entradas;Saídas
01/12/2026;10/12/2026;1.316,67;40,00

CODIGO DA TRANSACAO;DATA;TIPO;DESCRICAO;VALOR
6b00a0c0-0000-4000-8000-00000000000a;02/12/2026;Pix recebido;Marta Quintela;66,67
6b00a0c0-0000-4000-8000-00000000000b;03/12/2026;Pix recebido;João Valadares;1250
6b00a0c0-0000-4000-8000-00000000000c;04/12/2026;Pix enviado;Davi Torres;-40`,
  'times in the date, and R$': `Data;Descricao;Valor;Saldo
04/12/26 às 10:00:12;Pix enviado para Davi Torres;-R$ 40,00;R$ 1.276,67
03/12/26 às 18:40:00;TED recebida de João Valadares;R$ 1.250,00;R$ 1.316,67
02/12/26 às 09:14:55;Pix recebido de Marta Quintela;R$ 66,67;R$ 66,67`,
  'a name column after an unknown kind of entry': `Data,Transação,Tipo Transação,Categoria,Nome,CPF/CNPJ,Valor (R$)
02/12/2026,Boleto quitado,CRÉDITO,Outros ganhos,MARTA QUINTELA,111.222.333-00,66.67
03/12/2026,Transf Pix recebida,CRÉDITO,Outros ganhos,JOAO VALADARES,444.555.666-00,"1,250.00"
04/12/2026,Transf Pix,DÉBITO,Casa,DAVI TORRES,777.888.999-00,40.00`,
  'gross, fee and net': `"Data","Hora","Fuso horário","Nome","Tipo","Status","Moeda","Tarifa","Bruto","Líquido"
"02/12/2026","09:14:00","BRT","Marta Quintela","Pagamento recebido","Concluído","BRL","-1,00","66,67","65,67"
"03/12/2026","18:40:00","BRT","João Valadares","Pagamento recebido","Concluído","BRL","-9,00","1.250,00","1.241,00"
"04/12/2026","10:00:00","BRT","Davi Torres","Pagamento","Concluído","BRL","0,00","-40,00","-40,00"`,
  'English, with tabs and brackets': `Transaction Date\tDescription\tAmount\tRunning Balance
2026-12-02T09:14:00-03:00\tReceived money from Marta Quintela\t66.67\t66.67
2026-12-03T18:40:00-03:00\tIncoming transfer from Joao Valadares\t1,250.00\t1,316.67
2026-12-04T10:00:00-03:00\tDavi Torres\t(40.00)\t1,276.67`,
  'months by name, and no signs': `Data|Lançamento|Valor
02 dez 2026|Pix recebido - Marta Quintela|66,67
3 de dezembro de 2026|Pix recebido - João Valadares|1.250,00
04/dez/26|Pix enviado - Davi Torres|40,00`,
  'the year only in the title': `Período: 01/12/2026 a 05/01/2027
Dia;Histórico;Sinal;Valor
02/12;RECEBIMENTO PIX 11122233300 MARTA QUINTELA;+;66,67
03/12;RECEBIMENTO PIX-PIX_CRED 44455566600 JOAO VALADARES;+;1.250,00
04/01;PIX DAVI TORRES;-;40,00`,
  'no header, and the balance before the amount': `02/12/2026;914001;PIX TRANSF MARTA QUINTELA;166,67;66,67
03/12/2026;914002;PIX TRANSF JOAO VALADARES;1.416,67;1.250,00
04/12/2026;914003;PIX TRANSF DAVI TORRES;1.376,67;40,00-`,
  'headings that we do not know': `Ocorrido em;Quem;Quanto
02.12.2026;Marta Quintela;66,67
03.12.2026;João Valadares;1.250,00
04.12.2026;Davi Torres;-40,00`,
  'a comma file that a Brazilian spreadsheet saved again': `Data,Valor,Descrição;;
"02/12/2026,66.67,""Pix de Marta Quintela, obrigada""";;
03/12/2026,1250.00,Pix de João Valadares;;
04/12/2026,-40.00,Pix para Davi Torres;;`,
  'the payer two rows under the payment': `DATA;DOCUMENTO;HISTÓRICO;VALOR
02/12/2026;Pix;PIX RECEBIDO - OUTRA IF;66,67C
;;Recebimento Pix;
;;MARTA QUINTELA;
;;***.222.333-**;
03/12/2026;Pix;PIX RECEBIDO - OUTRA IF;1.250,00C
;;Recebimento Pix;
;;JOÃO VALADARES;
04/12/2026;Pix;PIX EMITIDO OUTRA IF;40,00D
;;Pagamento Pix;
;;DAVI TORRES;`,
  'an American spreadsheet': `sep=,
Data,Valor,Descrição
12/2/2026,66.67,Pix de Marta Quintela
12/3/2026,"1,250",Pix de João Valadares
12/14/2026,-40,Pix para Davi Torres`,
  'dates as serial numbers': `Data;Valor;Descrição
46358;66,67;Pix de Marta Quintela
46359;1250;Pix de João Valadares
46360;-40;Pix para Davi Torres`,
  'OFX 2, with entities, an empty tag and TRNTYPE OTHER': `<?xml version="1.0"?><?OFX OFXHEADER="200"?>
<OFX><BANKMSGSRSV1><STMTTRNRS><STMTRS><BANKTRANLIST>
<STMTTRN><TRNTYPE>OTHER</TRNTYPE><DTPOSTED>20261202</DTPOSTED><TRNAMT>+66.670</TRNAMT><FITID/><MEMO><![CDATA[Pix de Marta Quintela: <3 & beijos]]></MEMO></STMTTRN>
<STMTTRN><TRNTYPE>OTHER<DTPOSTED>20261203<TRNAMT> 1.250,00<CHECKNUM><PAYEE><NAME>Jo&#227;o Valadares</PAYEE><MEMO></STMTTRN>
<STMTTRN><TRNTYPE>OTHER<DTPOSTED>20261204<TRNAMT>-40<MEMO>Davi Torres</STMTTRN>
</BANKTRANLIST></STMTRS></STMTTRNRS></BANKMSGSRSV1>
<CREDITCARDMSGSRSV1><CCSTMTTRNRS><CCSTMTRS><BANKTRANLIST>
<STMTTRN><TRNTYPE>CREDIT<DTPOSTED>20261205<TRNAMT>500.00<MEMO>Pagamento recebido</STMTTRN>
</BANKTRANLIST></CCSTMTRS></CCSTMTTRNRS></CREDITCARDMSGSRSV1></OFX>`,
  'OFX with bare CRs and no signs': `OFXHEADER:100\rCHARSET:1252\r\r<OFX>\r<BANKTRANLIST>
<STMTTRN>\r<TRNTYPE>CREDIT\r<DTPOSTED>20261202\r<TRNAMT>66.67\r<MEMO>PIX - Marta Quintela
<STMTTRN>\r<TRNTYPE>XFER\r<DTPOSTED>20261203\r<TRNAMT>1250\r<MEMO>TED 237.1000 JOÃO VALADARES
<STMTTRN>\r<TRNTYPE>DEBIT\r<DTPOSTED>20261204\r<TRNAMT>40.00\r<MEMO>PIX - Davi Torres\r</OFX>`,
};
