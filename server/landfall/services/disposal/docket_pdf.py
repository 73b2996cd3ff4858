"""Rendering a docket as a PDF."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from pathlib import Path
from xml.sax.saxutils import escape

from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.lib.units import mm
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.platypus import Paragraph, SimpleDocTemplate, Spacer, Table

from landfall.domain.formatting import format_weight
from landfall.services.disposal.docket import Docket, format_instant, format_price

# The standard PDF fonts lack letters that names need, such as those of Vietnamese.
FONT_DIRECTORY = Path(__file__).parent / "fonts"
registerFont(TTFont("Inter", FONT_DIRECTORY / "Inter_400Regular.ttf"))
registerFont(TTFont("Inter-Bold", FONT_DIRECTORY / "Inter_700Bold.ttf"))
# One thread, because every document shares the read position of a registered TTFont.
RENDER_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="docket_pdf")

NAVY = HexColor("#04324D")
TINT = HexColor("#E3F4FB")
DIVIDER = HexColor("#E2E8F0")

BODY = ParagraphStyle("body", fontName="Inter", fontSize=10, leading=14, textColor=NAVY)
MUTED = ParagraphStyle("muted", BODY, textColor=HexColor("#52636F"))
BOLD = ParagraphStyle("bold", BODY, fontName="Inter-Bold")
TITLE = ParagraphStyle("title", BOLD, fontSize=22, leading=30)
NUMBER = ParagraphStyle("number", BODY, alignment=TA_RIGHT)
BOLD_NUMBER = ParagraphStyle("bold_number", BOLD, alignment=TA_RIGHT)


async def render_docket_pdf(docket: Docket) -> bytes:
    return await asyncio.get_running_loop().run_in_executor(RENDER_EXECUTOR, build_pdf, docket)


def build_pdf(docket: Docket) -> bytes:
    output = BytesIO()
    document = SimpleDocTemplate(
        output,
        pagesize=A4,
        title=f"Catch disposal record {docket.header.receipt_no}",
        author="Landfall",
        leftMargin=20 * mm,
        rightMargin=20 * mm,
    )
    document.build(
        [
            build_text("Catch disposal record", TITLE),
            build_text(f"Receiver's copy · Receipt {docket.header.receipt_no}", MUTED),
            Spacer(0, 8 * mm),
            build_header_table(docket),
            Spacer(0, 8 * mm),
            build_line_table(docket),
            Spacer(0, 8 * mm),
            build_text(
                "Fisheries has received this record. This copy lists only the catch that went to "
                "you. If it differs from what you took, contact the fisher.",
                MUTED,
            ),
        ]
    )
    return output.getvalue()


def build_text(text: str, style: ParagraphStyle) -> Paragraph:
    """Paragraph parses markup, so `text` is escaped."""
    return Paragraph(escape(text), style)


def build_header_table(docket: Docket) -> Table:
    header = docket.header
    rows = [
        ("Receiver", docket.receiver_name),
        ("Buyer number", docket.buyer_number),
        ("Fisher", header.fisher_name),
        ("Primary licence", header.licence_number),
        ("Boat", f"{header.vessel_name} ({header.vessel_mark})"),
        ("Fishery symbol", header.symbol),
        ("Landing place", header.landing_place),
        ("Landed", format_instant(header.landed_at)),
        ("Lodged", format_instant(header.submitted_at)),
    ]
    return Table(
        [[build_text(label, MUTED), build_text(value, BOLD)] for label, value in rows],
        colWidths=["25%", "75%"],
        style=[("VALIGN", (0, 0), (-1, -1), "TOP"), ("LEFTPADDING", (0, 0), (-1, -1), 0)],
    )


def build_line_table(docket: Docket) -> Table:
    heading_row = [
        build_text("Species", BOLD),
        build_text("CAAB code", BOLD),
        build_text("Weight", BOLD_NUMBER),
        build_text("Price", BOLD_NUMBER),
    ]
    line_rows = [
        [
            build_text(line.species_name, BODY),
            build_text(line.caab_code, MUTED),
            build_text(format_weight(line.weight_kg), NUMBER),
            build_text(format_price(line.price_aud), NUMBER),
        ]
        for line in docket.lines
    ]
    total_row = [
        build_text("Total", BOLD),
        build_text("", BODY),
        build_text(format_weight(docket.total_weight_kg), BOLD_NUMBER),
        build_text(format_price(docket.total_price_aud), BOLD_NUMBER),
    ]
    return Table(
        [heading_row, *line_rows, total_row],
        colWidths=["40%", "17%", "21%", "22%"],
        repeatRows=1,
        style=[
            ("BACKGROUND", (0, 0), (-1, 0), TINT),
            ("LINEBELOW", (0, 1), (-1, -2), 0.5, DIVIDER),
            ("LINEABOVE", (0, -1), (-1, -1), 1, NAVY),
            ("TOPPADDING", (0, 0), (-1, -1), 7),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 7),
        ],
    )
