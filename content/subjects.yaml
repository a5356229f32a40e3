subjects:
  - id: text-completion
    name: Text Completion
    section: verbal
  - id: sentence-equivalence
    name: Sentence Equivalence
    section: verbal
  - id: reading-comprehension
    name: Reading Comprehension
    section: verbal
  - id: critical-reasoning
    name: Critical Reasoning
    section: verbal
  - id: arithmetic
    name: Arithmetic
    section: quantitative
  - id: percents-and-rates
    name: Percents and Rates
    section: quantitative
  - id: algebra
    name: Algebra
    section: quantitative
  - id: functions-and-graphs
    name: Functions and Graphs
    section: quantitative
  - id: geometry
    name: Geometry
    section: quantitative
  - id: statistics-and-probability
    name: Statistics and Probability
    section: quantitative
  - id: data-interpretation
    name: Data Interpretation
    section: quantitative
  - id: analytical-writing
    name: Analytical Writing
    section: writing
