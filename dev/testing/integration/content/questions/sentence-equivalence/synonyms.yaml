subjectId: sentence-equivalence
topic: Synonyms
questions:
  - id: sentence-equivalence-synonyms-001
    format: multiSelect
    requiredChoiceCount: 2
    difficulty: 2
    stem: The treasurer was so _____ that she reused every envelope.
    choices:
      - id: a
        text: frugal
        correct: true
      - id: b
        text: lavish
        explanation: A lavish person would buy new envelopes.
      - id: c
        text: thrifty
        correct: true
      - id: d
        text: candid
        explanation: The sentence is not about honesty.
    rationale: Reusing envelopes shows care with money.
