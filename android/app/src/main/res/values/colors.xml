<resources>
    <color name="ground">#141415</color>
    <color name="accent">#FF492F</color>
</resources>
