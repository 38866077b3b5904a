"""Receipt reading by OCR and rules, inside the server process."""
