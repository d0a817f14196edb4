"""The test logins that the fake identity provider lists. All people and companies are fictional."""

from dataclasses import dataclass


@dataclass(frozen=True)
class Login:
    email: str
    full_name: str
    description: str


NEW_APPLICANT = Login("new@example.com", "Khalid Al-Marri", "New applicant")
APPLICANT = Login("noora@example.com", "Noora Al-Kuwari", "Applicant with requests in every state")
COMPANY = Login("company@example.com", "دار اللؤلؤة للنشر", "Company with eight licences")
EDITOR = Login("editor@example.com", "Dana Al-Emadi", "Content editor")
REVIEWERS = {
    "PUB": Login("reviewer.pub@example.com", "Maryam Al-Sulaiti", "Reviewer: publications"),
    "BRD": Login("reviewer.brd@example.com", "Jassim Al-Mannai", "Reviewer: radio and television"),
    "ART": Login("reviewer.art@example.com", "Aisha Al-Naimi", "Reviewer: culture, arts and theatre"),
    "RES": Login("reviewer.res@example.com", "Yousef Al-Ansari", "Reviewer: research and studies"),
    "CLB": Login("reviewer.clb@example.com", "Hessa Al-Mohannadi", "Reviewer: club membership"),
    "SPT": Login("reviewer.spt@example.com", "Fahad Al-Hajri", "Reviewer: sports affairs"),
}
SECOND_PUB_REVIEWER = Login("reviewer.pub2@example.com", "Saad Al-Kaabi", "Second reviewer: publications")
LOGINS = (NEW_APPLICANT, APPLICANT, COMPANY, *REVIEWERS.values(), SECOND_PUB_REVIEWER, EDITOR)
