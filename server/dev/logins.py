"""The test logins that the fake identity provider lists. All people and companies are fictional."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Login:
    email: str
    full_name: str
    description: str


NEW_APPLICANT = Login("new@example.com", "Khalid Al-Marri", "New applicant")
APPLICANT = Login("noora@example.com", "Noora Al-Kuwari", "Applicant with requests in every state")
COMPANY = Login("company@example.com", "دار اللؤلؤة للنشر", "Company")
EDITOR = Login("editor@example.com", "Dana Al-Emadi", "Content editor")
REVIEWERS = {
    "PUB": Login("reviewer.pub@example.com", "Maryam Al-Sulaiti", "Reviewer: publications"),
    "BRD": Login("reviewer.brd@example.com", "Jassim Al-Mannai", "Reviewer: radio and television"),
    "ART": Login("reviewer.art@example.com", "Aisha Al-Naimi", "Reviewer: culture, arts and theatre"),
    "RES": Login("reviewer.res@example.com", "Yousef Al-Ansari", "Reviewer: research and studies"),
    "SPT": Login("reviewer.spt@example.com", "Fahad Al-Hajri", "Reviewer: sports affairs"),
}
LOGINS = (NEW_APPLICANT, APPLICANT, COMPANY, *REVIEWERS.values(), EDITOR)
