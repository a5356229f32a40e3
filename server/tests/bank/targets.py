"""The coverage table of docs/content.md."""

NON_QUANTITATIVE_QUESTION_COUNTS = {
    "text-completion": 160,
    "sentence-equivalence": 150,
    "reading-comprehension": 180,
    "critical-reasoning": 70,
    "analytical-writing": 40,
}
QUANTITATIVE_QUESTION_COUNTS = {
    "arithmetic": 90,
    "percents-and-rates": 90,
    "algebra": 90,
    "functions-and-graphs": 70,
    "geometry": 90,
    "statistics-and-probability": 100,
    "data-interpretation": 70,
}
QUESTION_COUNTS = NON_QUANTITATIVE_QUESTION_COUNTS | QUANTITATIVE_QUESTION_COUNTS

SUBJECT_IDS = list(QUESTION_COUNTS)
QUANTITATIVE_SUBJECT_IDS = list(QUANTITATIVE_QUESTION_COUNTS)
COMPARISON_SUBJECT_IDS = [
    subject_id for subject_id in QUANTITATIVE_SUBJECT_IDS if subject_id != "data-interpretation"
]

DIFFICULTY_PROPORTIONS = {1: 0.10, 2: 0.20, 3: 0.35, 4: 0.25, 5: 0.10}
TIP_COUNT = 30
