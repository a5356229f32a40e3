subjects:
  - id: text-completion
    name: Text Completion
    section: verbal
  - id: sentence-equivalence
    name: Sentence Equivalence
    section: verbal
