/** OCR text of fictional products, which the catalog lacks. */
export const MODULE_LABEL_TEXT = `Example Solar
Model: EX-445N
Maximum Power (Pmax) 445 W
Open Circuit Voltage (Voc) 40.2 V
Voltage at Pmax (Vmp) 33.51 V
Short Circuit Current (Isc) 14.07 A
Current at Pmax (Imp) 13.28 A
Power Tolerance 0~+5 W
Maximum System Voltage 1500 V
Maximum Series Fuse 25 A
STC: 1000 W/m², AM 1.5, 25 °C. IEC 61215, UL 1703`;

export const INVERTER_LABEL_TEXT = 'PV-Wechselrichter\nVdc max 600 V\nVdc MPP 90-560 V';
