"""Lays a résumé out on one Letter page."""

import unicodedata
from itertools import zip_longest
from typing import cast

import fontpkg
from fpdf import FPDF
from fpdf.enums import Align

from marquee.models.profiles import Track
from marquee.outreach.resume import Resume, ResumeRow, ResumeSection

INK = "#181727"
MUTED = "#5B5C70"
ACCENT = "#5D3EDA"
RULE = "#D9D9E3"
MARGIN_MM = 18
# The first column holds seasons for an athlete, and long production titles for an artist.
LEAD_WIDTHS_MM = {Track.ATHLETE: 50, Track.CREATIVE: 96}
COLUMN_GAP_MM = 4
ASIDE_WIDTH_MM = 28
ROW_HEIGHT_MM = 5
ROW_GAP_MM = 1.2
HEADING_HEIGHT_MM = 14


class ResumePage(FPDF):
    def __init__(self, track: Track) -> None:
        super().__init__(format="letter")
        self.lead_width = LEAD_WIDTHS_MM[track]
        # Unlike Poppins, this family has every Latin accent. Noto adds Greek and Cyrillic.
        self.add_font("body", "", fontpkg.path("Be Vietnam Pro", weight=400))
        self.add_font("body", "B", fontpkg.path("Be Vietnam Pro", weight=600))
        self.add_font("fallback", "", fontpkg.path("Noto Sans"))
        self.set_fallback_fonts(["fallback"], exact_match=False)
        self.set_margin(MARGIN_MM)
        self.set_auto_page_break(False, MARGIN_MM)
        self.c_margin = 0
        # Otherwise "{nb}" in a bio becomes the page count.
        self.alias_nb_pages("")
        self.add_page()

    def normalize_text(self, text: str) -> str:
        return super().normalize_text(unicodedata.normalize("NFC", " ".join(text.split())))

    def set_style(self, size: float, color: str, *, is_bold: bool = False) -> None:
        self.set_font("body", "B" if is_bold else "", size)
        self.set_text_color(color)

    def write_block(self, text: str, height: float, align: Align = Align.L) -> None:
        if text:
            self.multi_cell(0, height, text, align=align, new_x="LMARGIN", new_y="NEXT")

    def write_header(self, resume: Resume) -> None:
        align = Align.C if resume.track == Track.CREATIVE else Align.L
        self.set_style(26, INK, is_bold=True)
        self.write_block(resume.name, 12, align)
        self.set_style(12, ACCENT, is_bold=True)
        self.write_block(resume.headline, 7, align)
        self.set_style(10, MUTED)
        self.write_block(resume.subheadline, 6, align)
        self.write_key_figures(resume.key_figures)
        self.ln(4)
        self.set_style(9.5, INK)
        self.write_block(resume.summary, ROW_HEIGHT_MM, align)

    def write_key_figures(self, key_figures: list[tuple[str, str]]) -> None:
        top = bottom = self.y
        for index, (value, label) in enumerate(key_figures):
            width = self.epw / len(key_figures)
            self.set_xy(self.l_margin + index * width, top + 5)
            self.set_style(18, INK, is_bold=True)
            self.multi_cell(
                width - COLUMN_GAP_MM, 8, value, align=Align.L, new_x="LEFT", new_y="NEXT"
            )
            self.set_style(9, MUTED)
            self.multi_cell(width - COLUMN_GAP_MM, ROW_HEIGHT_MM, label, align=Align.L)
            bottom = max(bottom, self.y)
        self.set_y(bottom)

    def write_heading(self, heading: str) -> None:
        self.ln(HEADING_HEIGHT_MM - 8)
        self.set_style(9, ACCENT, is_bold=True)
        self.write_block(heading.upper(), 6)
        self.set_draw_color(RULE)
        self.line(self.l_margin, self.y, self.w - self.r_margin, self.y)
        self.ln(2)

    def list_cells(self, row: ResumeRow) -> list[tuple[str, float, str, bool, Align]]:
        """Each cell is its text, width, color, boldness and alignment."""
        aside_width = ASIDE_WIDTH_MM if row.aside else 0
        lead_width = self.lead_width if row.detail else self.epw - aside_width
        cells = [
            (row.lead, lead_width - COLUMN_GAP_MM, INK, bool(row.detail), Align.L),
            (row.detail, self.epw - lead_width - aside_width - COLUMN_GAP_MM, INK, False, Align.L),
            (row.aside, aside_width, MUTED, False, Align.R),
        ]
        return [cell for cell in cells if cell[1] > 0]

    def measure_row(self, row: ResumeRow) -> float:
        heights = []
        for text, width, color, is_bold, _ in self.list_cells(row):
            self.set_style(9.5, color, is_bold=is_bold)
            height = self.multi_cell(width, ROW_HEIGHT_MM, text, dry_run=True, output="HEIGHT")
            heights.append(cast(float, height))
        return max(heights) + ROW_GAP_MM

    def write_row(self, row: ResumeRow) -> None:
        bottom = self.y + self.measure_row(row)
        for text, width, color, is_bold, align in self.list_cells(row):
            self.set_style(9.5, color, is_bold=is_bold)
            self.multi_cell(width, ROW_HEIGHT_MM, text, align=align, new_x="RIGHT", new_y="TOP")
            self.x += COLUMN_GAP_MM
        self.set_y(bottom)

    def fit_sections(self, sections: list[ResumeSection]) -> list[ResumeSection]:
        """Takes the next row of each section in turn, so that every section gets its share."""
        free_height = self.page_break_trigger - self.y - HEADING_HEIGHT_MM * len(sections)
        fitted = [ResumeSection(section.heading, []) for section in sections]
        for rows in zip_longest(*(section.rows for section in sections)):
            if free_height < ROW_HEIGHT_MM + ROW_GAP_MM:
                break
            for section, row in zip(fitted, rows, strict=True):
                if row is not None and (row_height := self.measure_row(row)) <= free_height:
                    section.rows.append(row)
                    free_height -= row_height
        return [section for section in fitted if section.rows]


def render_resume(resume: Resume) -> bytes:
    page = ResumePage(resume.track)
    page.set_title(f"{resume.name}, résumé")
    page.write_header(resume)
    for section in page.fit_sections(resume.sections):
        page.write_heading(section.heading)
        for row in section.rows:
            page.write_row(row)
    return bytes(page.output())
