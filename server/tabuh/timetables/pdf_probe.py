"""Prints the page count of a PDF: python -m tabuh.timetables.pdf_probe PATH

As a subprocess, it keeps PDFium's memory and crashes out of the API.
"""

import sys

ENCRYPTED_EXIT_CODE = 3


def print_page_count(path: str) -> None:
    # The API imports this module for ENCRYPTED_EXIT_CODE.
    import pypdfium2

    try:
        print(len(pypdfium2.PdfDocument(path)))
    except pypdfium2.PdfiumError as error:
        if error.err_code in (pypdfium2.raw.FPDF_ERR_PASSWORD, pypdfium2.raw.FPDF_ERR_SECURITY):
            sys.exit(ENCRYPTED_EXIT_CODE)
        sys.exit(str(error))


if __name__ == "__main__":
    print_page_count(sys.argv[1])
